import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../theme';

/** A button at the foot of a card that shows and hides its children. */
export function Disclosure({ label, children }: PropsWithChildren<{ label: string }>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="quiet"
        icon={open ? ChevronUp : ChevronDown}
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      />
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -space.sm } });
