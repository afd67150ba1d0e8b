export type Tone = "neutral" | "accent" | "success" | "warning" | "error";

export interface ToneColors {
  fill: string;
  border: string;
  text: string;
}

export interface AvatarColors {
  fill: string;
  text: string;
}

const AVATAR_COLORS: AvatarColors[] = [
  { fill: "#D1E0FF", text: "#00359E" },
  { fill: "#DCFAE6", text: "#085D3A" },
  { fill: "#FEF0C7", text: "#93370D" },
  { fill: "#EBE9FE", text: "#5925DC" },
  { fill: "#FCE7F6", text: "#9E165F" },
  { fill: "#CCFBEF", text: "#125D56" }
];

const SHARED_COLORS = {
  brand: "#155EEF",
  destructive: "#D92D20",
  /** Text and icons on `brand` and `destructive`. */
  onFill: "#FFFFFF"
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: "#FFFFFF",
  /** A page whose content sits on `surfaceRaised` cards. */
  tintedPage: "#FAFAFA",
  surfaceSecondary: "#FAFAFA",
  surfaceTertiary: "#F4F4F5",
  /** Drawers and cards. */
  surfaceRaised: "#FFFFFF",
  selectedSegment: "#FFFFFF",
  textPrimary: "#1A1A1E",
  textSecondary: "#3F3F46",
  textTertiary: "#51525C",
  textPlaceholder: "#70707B",
  border: "#D1D1D6",
  divider: "#E4E4E7",
  primary: "#1A1A1E",
  onPrimary: "#FFFFFF",
  tones: {
    neutral: { fill: "#FFFFFF", border: "#D1D1D6", text: "#3F3F46" },
    accent: { fill: "#EFF4FF", border: "#B2CCFF", text: "#004EEB" },
    success: { fill: "#ECFDF3", border: "#ABEFC6", text: "#067647" },
    warning: { fill: "#FFFAEB", border: "#FEDF89", text: "#B54708" },
    error: { fill: "#FEF3F2", border: "#FECDCA", text: "#B42318" }
  } satisfies Record<Tone, ToneColors>,
  avatars: AVATAR_COLORS
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  page: "#131316",
  tintedPage: "#131316",
  surfaceSecondary: "#1A1A1E",
  surfaceTertiary: "#26272B",
  surfaceRaised: "#1A1A1E",
  selectedSegment: "#3F3F46",
  textPrimary: "#FAFAFA",
  textSecondary: "#D1D1D6",
  textTertiary: "#A0A0AB",
  textPlaceholder: "#A0A0AB",
  border: "#3F3F46",
  divider: "#26272B",
  primary: "#F4F4F5",
  onPrimary: "#1A1A1E",
  tones: {
    neutral: { fill: "#131316", border: "#3F3F46", text: "#D1D1D6" },
    accent: { fill: "#0B1E47", border: "#0040C1", text: "#84ADFF" },
    success: { fill: "#053321", border: "#085D3A", text: "#75E0A7" },
    warning: { fill: "#4E1D09", border: "#93370D", text: "#FEC84B" },
    error: { fill: "#55160C", border: "#912018", text: "#FDA29B" }
  },
  avatars: AVATAR_COLORS.map(({ fill, text }) => ({ fill: text, text: fill }))
};
