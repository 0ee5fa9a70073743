export const colors = {
  primary: "#1B7D2C",
  primaryTint: "#E7F6EC",
  primaryWash: "#F3FBF5",
  night: "#0A2E1A",
  sand: "#F6E7C8",
  page: "#F7F8FA",
  card: "#FFFFFF",
  border: "#E6E8EC",
  inputBorder: "#D1D5DB",
  text: "#111827",
  secondary: "#5F6368",
  inverse: "#FFFFFF",
  star: "#F5C518",
  heart: "#DC2626",
  error: "#B91C1C",
  errorTint: "#FDECEC",
  warning: "#92400E",
  warningTint: "#FFF1E0",
  darkroom: "#000000",
  scrim: "rgba(17, 24, 39, 0.5)",
  overPhoto: "rgba(17, 24, 39, 0.72)",
  clear: "rgba(17, 24, 39, 0)",
} as const;
export type ColorName = keyof typeof colors;

/** The colours that carry a meaning, each with the tint that goes behind it. */
export const tints = {
  primary: colors.primaryTint,
  warning: colors.warningTint,
  error: colors.errorTint,
} as const;
export type Tone = keyof typeof tints;

/** A weight is a family of its own: Android ignores a custom font that is given a `fontWeight`. */
export const fonts = {
  regular: "IBMPlexSansArabic_400Regular",
  semibold: "IBMPlexSansArabic_600SemiBold",
  bold: "IBMPlexSansArabic_700Bold",
} as const;

// Arabic marks are cut off under a line height of 1.6.
const face = (fontSize: number, fontFamily: string) => ({
  fontSize,
  fontFamily,
  lineHeight: Math.ceil(fontSize * 1.6),
});

export const typography = {
  display: face(40, fonts.bold),
  headline: face(27, fonts.bold),
  title: face(22, fonts.bold),
  figure: face(19, fonts.bold),
  heading: face(17, fonts.bold),
  action: face(16, fonts.bold),
  strong: face(15, fonts.bold),
  body: face(15, fonts.regular),
  label: face(14, fonts.semibold),
  chip: face(13, fonts.semibold),
  caption: face(13, fonts.regular),
  tag: face(12, fonts.semibold),
} as const;

export const spacing = { xs: 4, sm: 8, gap: 12, gutter: 16, lg: 24 } as const;

export const corners = { tag: 8, input: 12, card: 16, sheet: 20, panel: 24, round: 999 } as const;

export const sizes = { touch: 44, control: 52, cardPhotoRatio: 0.68 } as const;

export const pressedOpacity = 0.7;

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: corners.card,
  boxShadow: "0 6px 12px rgba(17, 24, 39, 0.08)",
} as const;
