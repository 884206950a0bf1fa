import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` that dims while pressed or disabled. `label` is its accessibility label. */
export default function Touchable({ role = 'button', label, isDisabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
