import type { LucideIcon } from 'lucide-react-native';

export interface NavItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  active?: boolean;
}
