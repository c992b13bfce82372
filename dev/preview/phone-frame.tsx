import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: '#D9DEEA' },
  phone: {
    flex: 1,
    width: 390,
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: 24,
    boxShadow: '0 12px 48px rgba(30, 37, 56, 0.22)',
  },
});

export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}
