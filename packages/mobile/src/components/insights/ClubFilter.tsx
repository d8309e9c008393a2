import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useClubName } from '../../hooks/useClubName';
import { spacing } from '../../styles/theme';
import { AppButton } from '../common/AppButton';

interface ClubFilterProps {
    clubIds: readonly string[];
    /** Undefined selects all clubs. */
    selectedClubId: string | undefined;
    onSelect: (clubId: string | undefined) => void;
}

export function ClubFilter({ clubIds, selectedClubId, onSelect }: ClubFilterProps): ReactNode {
    const { t } = useTranslation();
    const getClubName = useClubName();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.options}
        >
            {[undefined, ...clubIds].map((clubId) => (
                <AppButton
                    key={clubId ?? 'all'}
                    label={clubId ? getClubName(clubId) : t('insights.allClubs')}
                    size="small"
                    tone={clubId === selectedClubId ? 'primary' : 'outlined'}
                    isSelected={clubId === selectedClubId}
                    onPress={() => onSelect(clubId)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { marginHorizontal: -spacing.cardPadding },
    options: { gap: 8, paddingHorizontal: spacing.cardPadding },
});
