import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Feather from '@expo/vector-icons/Feather';

import { fonts } from './theme';

export const FONT_ASSETS = {
  ...Feather.font,
  [fonts.mono]: JetBrainsMono_400Regular,
  [fonts.monoBold]: JetBrainsMono_700Bold,
};
