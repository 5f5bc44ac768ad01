import Feather from '@expo/vector-icons/Feather';
import { useState, type ReactElement } from 'react';
import { Button, Pressable, StyleSheet, View } from 'react-native';

import { darkColors } from '@/theme/colors';

import {
  PRINTER_CONDITIONS,
  type HardwareSettings,
  type HardwareState,
} from '../hardware/simulatedSettings';

/** A tab at the screen's edge that sets the simulated printer's condition. */
export function PrinterControls({ settings }: { settings: HardwareSettings }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectCondition(condition: string): void {
    settings.setState({ printer: condition as HardwareState['printer'] });
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Simulated printer"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.panel}
      >
        <Feather name="printer" size={14} color={darkColors.text} />
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      {Object.entries(PRINTER_CONDITIONS).map(([condition, description]) => (
        <Button
          key={condition}
          title={condition === settings.getState().printer ? `✓ ${description}` : description}
          onPress={() => selectCondition(condition)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    start: 0,
    top: '25%',
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 12,
    backgroundColor: darkColors.backdrop,
  },
});
