import { create } from 'zustand';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface ThemeChoiceState {
  choice: ThemeChoice;
  setChoice: (choice: ThemeChoice) => void;
}

export const useThemeChoice = create<ThemeChoiceState>(set => ({
  choice: 'light',
  setChoice: choice => set({ choice }),
}));
