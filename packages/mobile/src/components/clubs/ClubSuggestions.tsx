import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findClubByName } from '../../domain/clubs';
import { selectActiveClubs } from '../../state/clubs/clubsSelectors';
import { useAppSelector } from '../../state/hooks';
import { layout } from '../../styles/layout';
import { AppButton } from '../common/AppButton';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';

const SUGGESTION_KEYS = ['pitchingWedge', 'gapWedge', 'sandWedge', 'lobWedge', 'iron7', 'iron8', 'iron9'] as const;

interface ClubSuggestionsProps {
    title: string;
    onSelect: (name: string) => void;
}

/** Offers the usual chipping clubs that the user does not have yet. */
export function ClubSuggestions({ title, onSelect }: ClubSuggestionsProps): ReactNode {
    const { t } = useTranslation();
    const activeClubs = useAppSelector(selectActiveClubs);
    const names = SUGGESTION_KEYS.map((key) => t(`clubs.suggestions.${key}`)).filter((name) => !findClubByName(activeClubs, name));
    if (names.length === 0) return null;
    return (
        <>
            <Caption>{title}</Caption>
            <Row gap={8} style={layout.wrap}>
                {names.map((name) => (
                    <AppButton key={name} label={name} tone="primaryContainer" size="small" onPress={() => onSelect(name)} />
                ))}
            </Row>
        </>
    );
}
