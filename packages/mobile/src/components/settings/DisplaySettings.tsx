import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appearance, UnitSystem } from '../../domain/types';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../i18n/localeSettings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { preferencesChanged, selectPreferences } from '../../state/preferences/preferencesSlice';
import { selectLanguage } from '../../state/profile/profileSelectors';
import { ActionRow } from '../common/ActionRow';
import { RowGroup } from '../common/RowGroup';
import { PreferenceRow } from './PreferenceRow';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];
const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function DisplaySettings(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const language = useAppSelector(selectLanguage);
    const { appearance } = useAppSelector(selectPreferences);
    const { unitSystem } = useLocale();
    return (
        <RowGroup title={t('settings.display')}>
            <ActionRow
                icon="translate"
                title={t('settings.language')}
                value={language ? LANGUAGE_NAMES[language] : t('common.system')}
                onPress={() => router.navigate('/settings/language')}
            />
            <PreferenceRow
                icon="ruler"
                title={t('settings.units')}
                options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.unitSystems.${value}`) }))}
                selectedValue={unitSystem}
                onSelect={(value) => dispatch(preferencesChanged({ unitSystem: value }))}
            />
            <PreferenceRow
                icon="theme-light-dark"
                title={t('settings.appearance')}
                options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
                selectedValue={appearance}
                onSelect={(value) => dispatch(preferencesChanged({ appearance: value }))}
            />
        </RowGroup>
    );
}
