import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../src/components/common/OptionList';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { ScrollScreen } from '../../src/components/common/ScrollScreen';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/i18n/localeSettings';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import { selectLanguage } from '../../src/state/profile/profileSelectors';
import { updateProfile } from '../../src/state/profile/profileThunks';

export default function LanguageScreen(): ReactNode {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const selectedLanguage = useAppSelector(selectLanguage);
    const options = [
        { value: null, label: t('common.system') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    ];
    return (
        <ScrollScreen header={<ScreenHeader title={t('settings.language')} exitButton="back" />}>
            <OptionList
                options={options}
                selectedValue={selectedLanguage}
                onSelect={(language) => dispatch(updateProfile({ language }))}
            />
        </ScrollScreen>
    );
}
