import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';

export function SearchSection({
  children,
  ...titleProps
}: PropsWithChildren<{ title: string; action?: ButtonProps }>) {
  return (
    <View>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}
