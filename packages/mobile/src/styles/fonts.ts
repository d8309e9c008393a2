import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { fontFamilies } from './theme';

export const fontAssets = {
    [fontFamilies.medium]: Barlow_500Medium,
    [fontFamilies.semiBold]: Barlow_600SemiBold,
    [fontFamilies.condensedSemiBold]: BarlowSemiCondensed_600SemiBold,
    [fontFamilies.condensedBold]: BarlowSemiCondensed_700Bold,
    ...MaterialCommunityIcons.font,
};
