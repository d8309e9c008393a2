import { fireEvent, screen } from 'expo-router/testing-library';
import { buildClub, DEFAULT_CLUB } from '../factories';
import { renderApp } from '../renderApp';
import { pressButtons } from '../userActions';

const IRON = buildClub({ name: '7-iron' });

beforeEach(() => renderApp({ clubs: [DEFAULT_CLUB, IRON], initialUrl: '/session/new' }));

it('selects a club from the wheel in a sheet', async () => {
    await pressButtons('Club: Sand wedge');

    fireEvent(screen.getByTestId('club-picker'), 'valueChange', IRON.id);
    await pressButtons('Done');

    expect(screen.getByRole('button', { name: 'Club: 7-iron' })).toBeVisible();
});

describe('date and time wheel', () => {
    beforeEach(async () => {
        await pressButtons('When · Now');
        fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, new Date('2027-01-05T16:20'));
    });

    it('sets the start of the saved session', async () => {
        await pressButtons('Done', 'Start', 'Holed', 'Finish');

        expect(screen.getByText('Tue 5 Jan, 16:20')).toBeVisible();
    });

    it('changes nothing when it is cancelled', async () => {
        await pressButtons('Cancel');

        expect(screen.getByRole('button', { name: 'When · Now' })).toBeVisible();
    });
});
