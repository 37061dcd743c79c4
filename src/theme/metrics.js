export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = {
  tile: 12,
  field: 14,
  button: 16,
  card: 20,
  dialog: 24,
  sheet: 28,
  round: 999,
};

export const TARGET_SIZE = { minimum: 48, control: 56, send: 60, mic: 92 };

export const DURATION_MS = { press: 90, transition: 200 };
