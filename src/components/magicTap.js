/**
 * View props that make VoiceOver's two-finger double tap call `handler`. The
 * native view reads only onAccessibilityMagicTap, which
 * patches/react-native+0.86.3.patch passes through to it.
 */
export function getMagicTapProps(handler) {
  return {
    collapsable: false,
    onMagicTap: handler,
    onAccessibilityMagicTap: handler,
  };
}
