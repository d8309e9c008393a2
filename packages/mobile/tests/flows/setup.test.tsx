import { fireEvent, screen } from 'expo-router/testing-library';
import { buildSession, buildShotsWithRate } from '../factories';
import { renderApp } from '../renderApp';
import { doublePressButton, fillField, pressButtons } from '../userActions';

it('starts at 10 m with a suggested first club', async () => {
    await renderApp({ clubs: [] });

    await pressButtons('Target session', '7-iron', 'Start');

    expect(screen.getByRole('heading', { name: '7-iron · 10 m' })).toBeVisible();
});

it('cannot start without a club', async () => {
    await renderApp({ clubs: [], initialUrl: '/session/new' });

    expect(screen.getByRole('button', { name: 'Pick a club first' })).toBeDisabled();
});

it.each([
    ['  Chipper ', 'Club: Chipper'],
    ['SAND WEDGE', 'Club: Sand wedge'],
])('selects the club that is added as %j', async (typedName, expectedLabel) => {
    await renderApp({ initialUrl: '/session/new' });
    await pressButtons('Add club');

    await fillField('Club name', typedName);
    await pressButtons('Save');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
});

it('takes the distance from the slider and the step buttons', async () => {
    await renderApp({ initialUrl: '/session/new' });

    fireEvent(screen.getByLabelText('Distance to the hole'), 'valueChange', 40);
    await pressButtons('Shorter distance', 'Start');

    expect(screen.getByRole('heading', { name: 'Sand wedge · 39 m' })).toBeVisible();
});

it("moves the illustration's flag away with the distance", async () => {
    await renderApp({ initialUrl: '/session/new' });
    const getFlagX = () => screen.getByTestId('setup-flag', { includeHiddenElements: true }).props.style[1].transform[0].translateX;
    const initialX = getFlagX();

    await pressButtons('Longer distance');

    expect(getFlagX()).toBeGreaterThan(initialX);
});

describe('last result', () => {
    beforeEach(() => renderApp({ sessions: [buildSession({ shots: buildShotsWithRate(6, 10) })], initialUrl: '/session/new' }));

    it('shows for the same club and distance', () => {
        expect(screen.getByText('Last time with this club at 10 m: 60% tap-ins from 10 chips')).toBeVisible();
    });

    it('is absent for another distance', async () => {
        await pressButtons('Longer distance');

        expect(screen.queryByText(/^Last time/)).toBeNull();
    });
});

it('opens one recorder on a double tap of Start', async () => {
    await renderApp();
    await pressButtons('Target session');

    await doublePressButton('Start');
    await pressButtons('Close');

    expect(screen.getByRole('heading', { name: 'Practice' })).toBeVisible();
});
