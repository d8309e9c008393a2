import { screen } from 'expo-router/testing-library';
import type { Session } from '../../src/domain/types';
import {
    buildClub,
    buildHistory,
    buildLeapFrogSession,
    buildSession,
    buildShotsWithRate,
    buildTargetShots,
    DEFAULT_CLUB,
} from '../factories';
import { renderApp } from '../renderApp';
import { fireGesture, performAccessibilityAction, pressButtons, pressControl } from '../userActions';

const IRON = buildClub({ name: '7-iron' });

function renderInsights(sessions: Session[]) {
    return renderApp({ clubs: [DEFAULT_CLUB, IRON], sessions, initialUrl: '/insights' });
}

describe('with 60% of 30 shots this week and 40% with another club in December', () => {
    beforeEach(() =>
        renderInsights([
            buildSession({ shots: buildShotsWithRate(18, 30) }),
            buildSession({
                club_id: IRON.id,
                distance_m: 25,
                started_at: '2026-12-15T10:00:00.000Z',
                shots: buildShotsWithRate(12, 30),
            }),
        ])
    );

    it('names the better club as most reliable', () => {
        expect(screen.getByRole('summary')).toHaveTextContent(/Most reliable clubSand wedge.*60%/);
    });

    it('reports that the lead is not significant', () => {
        expect(screen.getByText('Close to 7-iron · 30 chips')).toBeVisible();
    });

    it('plots only the weeks that have target shots', () => {
        expect(screen.getAllByTestId('chart-point')).toHaveLength(2);
    });

    it('selects the period under a tap', async () => {
        await fireGesture('chart-tap', [{ x: 50 }]);

        expect(screen.getByText(/^Week of 19 Oct.*No target chips$/)).toBeVisible();
    });

    it('reads the previous period to a screen reader', async () => {
        await pressControl('radio', 'Months');

        await performAccessibilityAction(/^Chart/, 'decrement');

        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^December 2026[^]*12 of 30 chips.*40%$/ });
    });

    it('limits the totals to the selected range', async () => {
        await pressControl('radio', 'Days');

        expect(screen.getByLabelText('Chips: 30')).toBeVisible();
    });

    it('filters the chart and the spread map by club', async () => {
        await pressButtons('7-iron');

        expect(screen.getByText(/^Week of 14 Dec.*12 of 30 chips$/)).toBeVisible();
        expect(screen.getByLabelText('Map of the green. Tap-ins: 12. Further out: 18.')).toBeVisible();
    });

    it('lists the rate of each club', () => {
        expect(screen.getByLabelText('7-iron · 40% · 30 chips')).toBeVisible();
    });

    it('lists the rate of each club by distance', () => {
        expect(screen.getByLabelText('7-iron · 21–40 m · 40% · 30 chips')).not.toHaveStyle({ borderStyle: 'dashed' });
    });
});

it('reports a clear lead', async () => {
    await renderInsights([
        buildSession({ shots: buildShotsWithRate(27, 30) }),
        buildSession({ club_id: IRON.id, shots: buildShotsWithRate(9, 30) }),
    ]);

    expect(screen.getByText('Clear lead · 30 chips')).toBeVisible();
});

describe('with 29 shots', () => {
    beforeEach(() => renderInsights([buildSession({ shots: buildShotsWithRate(29, 29) })]));

    it('says how many more the closest club needs', () => {
        expect(screen.getByText('Sand wedge needs 1 more chip')).toBeVisible();
    });

    it('dashes the distance cell', () => {
        expect(screen.getByLabelText(/6–10 m/)).toHaveStyle({ borderStyle: 'dashed' });
    });
});

it.each([
    ['Your progress will appear here', []],
    ['No sessions in this period', buildHistory(['2026-06-01'])],
    ['Only Leap Frog in this period', [buildLeapFrogSession([2])]],
])('has the empty state %j', async (expectedTitle, sessions) => {
    await renderInsights(sessions);

    expect(screen.getByText(expectedTitle)).toBeVisible();
});

it('counts the holed shots', async () => {
    await renderInsights([buildSession(), buildSession()]);

    expect(screen.getByLabelText('Chip-ins: 2')).toBeVisible();
});

it('draws the latest 300 balls', async () => {
    await renderInsights([buildSession({ shots: buildShotsWithRate(0, 301) })]);

    expect(screen.getAllByTestId('ball-marker')).toHaveLength(300);
});

it('rounds 1 of 8 and 7 of 8 misses to shares that sum to 100%', async () => {
    await renderInsights([buildSession({ shots: buildTargetShots([[-50, 0], ...Array(7).fill([50, 0])]) })]);

    expect(screen.getAllByText(/^(Left 13%|Right 87%)$/)).toHaveLength(2);
});
