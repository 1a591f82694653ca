import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { serverUrl, useOnline } from '../../api/index.ts';
import { sharePhotos } from '../../device/share-photos';
import { openSettings } from '../../device/system-settings';
import { formatAmount, t } from '../../i18n/index.ts';
import { confirm, Notice, Row, Section, Stack, toast, toastError } from '../../ui/index.ts';
import { askForPrice, currentPrices, type Selling, validPrice } from './price-draft.ts';
import { isInStore, useMyStore } from './queries.ts';

export function SellingActions(selling: Selling) {
  const { product, draft } = selling;
  const { navigate } = useNavigation();
  const offline = !useOnline();
  const myStore = useMyStore(product);
  const edited = draft.edited.use();
  const inStore = isInStore(product);

  async function remove() {
    const question = { title: t('catalog.removeTitle'), message: t('catalog.removeText'), action: t('common.remove') };
    if (await confirm({ ...question, destructive: true })) await myStore.remove().catch(toastError);
  }

  return (
    <Section>
      {inStore && (
        <Row
          icon={Send}
          title={t('publishing.title')}
          // Publishing uses the saved price, which is not the one on the screen.
          subtitle={edited ? t('catalog.saveFirst') : undefined}
          disabled={offline || edited}
          onPress={() => navigate('Publish', { productIds: [product.id] })}
        />
      )}
      <ShareToSocial {...selling} />
      {inStore && (
        <Row
          icon={Trash}
          color="negative"
          title={t('catalog.remove')}
          chevron={false}
          disabled={offline}
          onPress={remove}
        />
      )}
    </Section>
  );
}

function ShareToSocial(selling: Selling) {
  const { product, variant, draft } = selling;
  const online = useOnline();
  const [state, setState] = useState<'idle' | 'sharing' | 'shared' | 'denied'>('idle');

  async function share() {
    const price = validPrice(currentPrices(selling), variant);
    if (price === null) return askForPrice(draft);
    setState('sharing');
    try {
      const urls = product.images.map(({ jpegUrl }) => serverUrl(jpegUrl));
      const outcome = await sharePhotos(urls, `${product.name}\n${formatAmount(price)}`);
      setState(outcome);
      if (outcome === 'shared') toast(t('catalog.shared'));
    } catch (error) {
      setState('idle');
      toastError(error);
    }
  }

  return (
    <>
      <Row
        icon={Share2}
        title={t('catalog.share')}
        subtitle={t('catalog.shareHint')}
        chevron={false}
        disabled={!online || state === 'sharing' || product.images.length === 0}
        onPress={share}
      />
      {state === 'denied' && (
        <Stack padding="md">
          <Notice
            tone="warning"
            text={t('catalog.photosDenied')}
            action={openSettings && { label: t('common.openSettings'), onPress: openSettings }}
          />
        </Stack>
      )}
    </>
  );
}
