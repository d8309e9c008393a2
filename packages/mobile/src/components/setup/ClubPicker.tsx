import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Club } from '../../domain/types';
import { layout } from '../../styles/layout';
import { fontFamilies, radii, useAppTheme } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { AppDialog } from '../common/AppDialog';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

interface ClubFieldProps {
    club: Club;
    onPress: () => void;
}

function ClubField({ club, onPress }: ClubFieldProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={`${t('setup.club')}: ${club.name}`}
            onPress={onPress}
            style={[styles.field, { borderColor: colors.outline }]}
        >
            <Row>
                <AppText variant="titleMedium" style={layout.fill}>
                    {club.name}
                </AppText>
                <AppIcon name="unfold-more-horizontal" />
            </Row>
        </TouchableRipple>
    );
}

interface ClubPickerProps {
    clubs: readonly Club[];
    selectedClub: Club;
    onSelect: (clubId: string) => void;
}

// The selection's state is inside the dialog: Paper's Portal renders one commit late, which would turn the wheel back.
function ClubWheel({ clubs, selectedClub, onSelect }: ClubPickerProps): ReactNode {
    const { colors } = useAppTheme();
    const [clubId, setClubId] = useState(selectedClub.id);

    function selectClub(selectedClubId: string): void {
        setClubId(selectedClubId);
        onSelect(selectedClubId);
    }

    return (
        <Picker
            testID="club-picker"
            selectedValue={clubId}
            onValueChange={selectClub}
            itemStyle={{ color: colors.onSurface, fontFamily: fontFamilies.medium }}
        >
            {clubs.map(({ id, name }) => (
                <Picker.Item key={id} value={id} label={name} color={colors.onSurface} />
            ))}
        </Picker>
    );
}

/** The iOS picker is an inline wheel, so the field opens it in a sheet. */
function WheelClubPicker(props: ClubPickerProps): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <ClubField club={props.selectedClub} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <AppDialog title={t('setup.club')} position="bottom" onDismiss={closeSheet}>
                    <ClubWheel {...props} />
                    <AppButton label={t('common.done')} onPress={closeSheet} />
                </AppDialog>
            )}
        </>
    );
}

/** The Android picker opens its own dialog. It lies invisibly over the field, and a screen reader opens it through the field. */
function DialogClubPicker({ clubs, selectedClub, onSelect }: ClubPickerProps): ReactNode {
    const { colors } = useAppTheme();
    const pickerRef = useRef<Picker<string>>(null);
    const itemStyle = { color: colors.onSurface, backgroundColor: colors.surface };
    return (
        <View>
            <ClubField club={selectedClub} onPress={() => pickerRef.current?.focus()} />
            <View aria-hidden style={styles.invisibleOverlay}>
                <Picker
                    ref={pickerRef}
                    testID="club-picker"
                    selectedValue={selectedClub.id}
                    onValueChange={(clubId) => onSelect(clubId)}
                    style={[layout.fill, itemStyle]}
                >
                    {clubs.map(({ id, name }) => (
                        <Picker.Item key={id} value={id} label={name} style={itemStyle} />
                    ))}
                </Picker>
            </View>
        </View>
    );
}

export const ClubPicker = Platform.OS === 'ios' ? WheelClubPicker : DialogClubPicker;

const styles = StyleSheet.create({
    field: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 16, borderWidth: 1, borderRadius: radii.field },
    invisibleOverlay: { ...StyleSheet.absoluteFill, opacity: 0 },
});
