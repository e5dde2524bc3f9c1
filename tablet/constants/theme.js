export const colors = {
  page: '#F7F7F7',
  card: '#FFFFFF',
  field: '#F8F8F8',
  line: '#E4E7EC',
  outline: '#8A93A3',
  ink: '#263148',
  muted: '#5B6577',
  scrim: 'rgba(24, 50, 67, 0.6)',

  // White on coral is 3:1, so it carries only large bold text.
  coral: '#FF5757',
  coralLettering: '#F54B4B',
  coralDeep: '#C22E2E',
  coralTint: '#FFECEC',
  blue: '#007BFF',
  blueDeep: '#0B5CB8',
  blueSoft: '#7DB9F7',
  blueTint: '#E7F2FF',
  green: '#28A745',
  greenDeep: '#176B2C',
  greenTint: '#E5F6E9',
  greenOnDark: '#A6F0B9',
  amber: '#F59E0B',
  amberDeep: '#874B00',
  amberTint: '#FFF2D9',

  ocean: '#297DB3',
  night: '#183243',
  gold: '#FFD700',
  onDark: '#FFFFFF',
  onDarkWell: 'rgba(0, 0, 0, 0.2)',
  onDarkLine: 'rgba(255, 255, 255, 0.22)',
};

export const gradients = { workout: [colors.ocean, colors.night] };

/** What a chip, notice or toast means. Each has an icon, so colour is never the only sign. */
export const tones = {
  info: { text: colors.blueDeep, ground: colors.blueTint, icon: 'information-circle' },
  success: { text: colors.greenDeep, ground: colors.greenTint, icon: 'checkmark-circle' },
  successOnDark: { text: colors.greenOnDark, ground: colors.onDarkWell, icon: 'checkmark-circle' },
  warning: { text: colors.amberDeep, ground: colors.amberTint, icon: 'warning' },
  error: { text: colors.coralDeep, ground: colors.coralTint, icon: 'alert-circle' },
  neutral: { text: colors.ink, ground: colors.line, icon: 'ellipse' },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { small: 8, card: 12, dialog: 20, pill: 999 };
export const target = { regular: 56, large: 72 };
export const shadow = { boxShadow: '0 2px 12px rgba(38, 49, 72, 0.08)' };

// For a letter that Urbanist lacks, a tablet takes its own sans-serif face, but a browser a serif.
const family = (name) => (process.env.EXPO_OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  medium: family('Urbanist_500Medium'),
  semiBold: family('Urbanist_600SemiBold'),
  bold: family('Urbanist_700Bold'),
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  hero: face(fonts.bold, 96, 112),
  display: face(fonts.bold, 64, 72),
  figure: face(fonts.bold, 44, 52),
  title: face(fonts.bold, 32, 40),
  heading: face(fonts.bold, 24, 30),
  strong: face(fonts.semiBold, 20, 28),
  body: face(fonts.medium, 20, 28),
  label: face(fonts.semiBold, 18, 24),
  caption: face(fonts.medium, 16, 22),
};
