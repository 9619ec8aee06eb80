export * from './components/badge.tsx';
export * from './components/banner.tsx';
export * from './components/button.tsx';
export * from './components/card.tsx';
export * from './components/chip.tsx';
export * from './components/confirm-sheet.tsx';
export * from './components/double-tap-boundary.tsx';
export * from './components/drawer-row.tsx';
export * from './components/empty-state.tsx';
export { Fieldset, type FieldsetProps } from './components/fieldset.tsx';
export * from './components/form-field.tsx';
export * from './components/icon-button.tsx';
export * from './components/icon-label.tsx';
export * from './components/icon-tile.tsx';
export * from './components/icon.tsx';
export { useInputStyles } from './components/input-styles.ts';
export * from './components/keyboard-avoidance.tsx';
export * from './components/list-row.tsx';
export * from './components/logo.tsx';
export * from './components/open-button.tsx';
export * from './components/picker-sheet.tsx';
export * from './components/radio-group.tsx';
export * from './components/result-overlay.tsx';
export {
  ScreenList,
  type ScreenListProps,
} from './components/screen-content.tsx';
export * from './components/screen.tsx';
export * from './components/section.tsx';
export * from './components/segmented-control.tsx';
export * from './components/select-field.tsx';
export {
  Sheet,
  type SheetControlProps,
  type SheetProps,
} from './components/sheet.tsx';
export * from './components/signal-bars.tsx';
export * from './components/skeleton-list.tsx';
export * from './components/spinner.tsx';
export * from './components/step-indicator.tsx';
export * from './components/swipeable-row.tsx';
export * from './components/switch-row.tsx';
export * from './components/text-field.tsx';
export * from './components/text.tsx';
export {
  showToast,
  ToastProvider,
  type ToastType,
} from './components/toast.tsx';
export * from './components/touchable.tsx';
export * from './hooks/use-announcement.ts';
export * from './hooks/use-wrapping-style.ts';
export * from './theme/font-assets.ts';
export * from './theme/use-theme.ts';
export * from './tokens/index.ts';
