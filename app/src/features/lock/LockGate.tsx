import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { locked } from '../../state/locked.ts';
import { useLockAfterAbsence } from './biometric-unlock.ts';

/** The app stays mounted under the lock, so a half-filled form is still there after unlocking. */
export function LockGate({ screen, children }: { screen: ReactNode; children: ReactNode }) {
  const isLocked = locked.use();
  useLockAfterAbsence();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {isLocked && <View style={StyleSheet.absoluteFill}>{screen}</View>}
    </>
  );
}
