import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedMessage } from '../../src/components/common/IllustratedMessage';
import { OptionList } from '../../src/components/common/OptionList';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/i18n/localeSettings';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import { selectProfile } from '../../src/state/profile/profileSelectors';
import { updateProfile } from '../../src/state/profile/profileThunks';

export default function LanguageScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const options = [
        { value: null, label: t('common.system') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    ];
    return (
        <ScrollScreen header={<ScreenHeader title={t('settings.language')} exitButton="back" />}>
            {profile ? (
                <OptionList
                    options={options}
                    selectedValue={profile.language}
                    onSelect={(language) => dispatch(updateProfile({ language }))}
                />
            ) : (
                <IllustratedMessage title={t('status.restoring')} hint={t('status.restoringHint')} />
            )}
        </ScrollScreen>
    );
}
