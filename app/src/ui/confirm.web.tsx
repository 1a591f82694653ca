import { t } from '../i18n/index.ts';
import { createStore } from '../state/store.ts';
import { BottomSheet } from './BottomSheet.tsx';
import { Button } from './Button.tsx';
import type { Question } from './question.ts';
import { Text } from './Text.tsx';

const asked = createStore<(Question & { answer: (yes: boolean) => void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      asked.set(null);
      resolve(yes);
    };
    asked.set({ ...question, answer });
  });
}

export function ConfirmHost() {
  const question = asked.use();
  if (!question) return null;
  const { title, message, action, cancel, destructive, answer } = question;
  const footer = (
    <>
      <Button label={action} variant={destructive ? 'danger' : 'filled'} onPress={() => answer(true)} />
      <Button label={cancel ?? t('common.cancel')} variant="plain" onPress={() => answer(false)} />
    </>
  );
  return (
    <BottomSheet visible title={title} onClose={() => answer(false)} footer={footer}>
      {message !== undefined && <Text color="muted">{message}</Text>}
    </BottomSheet>
  );
}
