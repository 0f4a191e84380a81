import type { DrawerContentComponentProps } from '@react-navigation/drawer';

export function AccountDrawer(_props: DrawerContentComponentProps) {
  return null;
}
