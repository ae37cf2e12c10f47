import type { RaThemeOptions } from 'react-admin';
import { fonts, palettes, radius, size, space, typeScale } from '../../src/theme';

const TARGET = { styleOverrides: { root: { minWidth: size.target, minHeight: size.target } } };

const type = ({ lineHeight, ...face }: (typeof typeScale)['body']) => ({
  ...face,
  lineHeight: lineHeight / face.fontSize,
  fontWeight: 400,
});

/** Material's parts in Celerate's colors, type and shapes. */
export function adminTheme(mode: keyof typeof palettes): RaThemeOptions {
  const colors = palettes[mode];
  const hairline = `1px solid ${colors.hairline}`;
  const root = (styles: object) => ({ styleOverrides: { root: styles } });
  const tones = { success: 'success', error: 'danger', warning: 'warning', info: 'info' } as const;
  const tinted = (prop: 'color' | 'severity') =>
    Object.entries(tones).map(([name, tone]) => ({
      props: { [prop]: name },
      style: {
        backgroundColor: colors[`${tone}Tint`],
        color: colors[prop === 'color' ? tone : 'text'],
      },
    }));
  const field = { variant: 'outlined', margin: 'dense', fullWidth: true } as const;

  return {
    palette: {
      mode,
      primary: { main: colors.main, contrastText: colors.onMain },
      secondary: { main: colors.gold, dark: colors.orange, contrastText: colors.onGold },
      success: { main: colors.success },
      error: { main: colors.danger, contrastText: colors.onMain },
      warning: { main: colors.warning },
      info: { main: colors.info },
      text: { primary: colors.text, secondary: colors.secondary },
      background: { default: colors.page, paper: colors.card },
      divider: colors.hairline,
    },
    spacing: space.sm,
    shape: { borderRadius: radius.control },
    typography: {
      fontFamily: fonts.regular,
      // Each weight is a family of its own.
      fontWeightMedium: 400,
      fontWeightBold: 400,
      h1: type(typeScale.title),
      h2: type(typeScale.section),
      h3: type(typeScale.strong),
      h6: type(typeScale.subtitle),
      body1: type(typeScale.body),
      body2: type(typeScale.small),
      subtitle2: type(typeScale.label),
      caption: type(typeScale.caption),
      button: { ...type(typeScale.label), fontFamily: fonts.semiBold, textTransform: 'none' },
    },
    components: {
      MuiInputBase: TARGET,
      MuiFormControlLabel: TARGET,
      MuiTableSortLabel: TARGET,
      MuiButtonBase: {
        defaultProps: { disableRipple: true },
        ...root({ '&:active': { opacity: 0.7 } }),
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        ...root({
          minHeight: size.target,
          paddingInline: space.md,
          fontSize: typeScale.label.fontSize,
        }),
      },
      MuiIconButton: TARGET,
      MuiPaper: root({
        backgroundImage: 'none',
        '&:is(.MuiAutocomplete-paper, .MuiMenu-paper)': { border: `1px solid ${colors.edge}` },
      }),
      MuiCard: {
        defaultProps: { elevation: 0 },
        ...root({ border: hairline, borderRadius: radius.card }),
      },
      MuiDialog: {
        styleOverrides: {
          paper: { borderRadius: radius.card, '&&:focus-visible': { outline: 0 } },
        },
      },
      MuiDialogActions: root({ padding: space.md }),
      MuiChip: root({
        ...type(typeScale.caption),
        borderRadius: radius.badge,
        variants: tinted('color'),
      }),
      MuiAlert: root({
        borderRadius: radius.row,
        '& .MuiAlert-action': { flexShrink: 0, paddingTop: 0 },
        variants: tinted('severity'),
      }),
      MuiTextField: { defaultProps: field },
      MuiFormControl: { defaultProps: field },
      MuiAutocomplete: {
        defaultProps: { fullWidth: true },
        ...root({
          '& .MuiIconButton-root': { minWidth: 0 },
          '&& .MuiChip-root': { height: 'auto', marginTop: '0.5em' },
          '& .MuiChip-label': { whiteSpace: 'normal', paddingBlock: space.xs },
        }),
      },
      MuiOutlinedInput: {
        styleOverrides: {
          root: { minHeight: size.target, backgroundColor: colors.card },
          notchedOutline: { borderColor: colors.edge },
        },
      },
      MuiInputLabel: root({
        '&[data-shrink=false]': { top: 2 },
        '& span[aria-hidden]': { display: 'none' },
      }),
      MuiFormHelperText: root({ marginInline: space.xs, whiteSpace: 'pre-line' }),
      MuiPaginationItem: root({ borderRadius: radius.control }),
      MuiTableCell: {
        styleOverrides: {
          root: { borderBottom: hairline, padding: `${space.row}px ${space.md}px` },
          head: { fontFamily: fonts.semiBold, whiteSpace: 'nowrap', paddingBlock: space.xs },
        },
      },
      RaFilterForm: root({ minHeight: 0, columnGap: space.md, marginBottom: space.row }),
      RaFilterFormInput: root({
        '& .MuiFormControl-root': { minWidth: '9.5em' },
        '& .RaFilterFormInput-spacer': { display: 'none' },
      }),
      RaNotification: {
        // At the foot, it would cover the save bar.
        defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } },
        ...root({
          '& .MuiSnackbarContent-root': { backgroundColor: colors.main, color: colors.onMain },
        }),
      },
    },
  };
}
