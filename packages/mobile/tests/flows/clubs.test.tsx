import { screen } from 'expo-router/testing-library';
import { buildClub, buildSession, DEFAULT_CLUB } from '../factories';
import { renderApp } from '../renderApp';
import { fillField, pressButtons } from '../userActions';

const initialUrl = '/settings/clubs';

describe('clubs', () => {
    beforeEach(() => renderApp({ clubs: [DEFAULT_CLUB, buildClub({ name: '7-iron' })], sessions: [buildSession()], initialUrl }));

    async function renameIron(name: string) {
        await pressButtons('Rename 7-iron');
        await fillField('Club name', name);
        await pressButtons('Save');
    }

    it('can be renamed', async () => {
        await renameIron('Chipper');

        expect(screen.getByText('Chipper')).toBeVisible();
    });

    it("cannot take another club's name", async () => {
        await renameIron('sand WEDGE');

        expect(screen.getByRole('alert')).toHaveTextContent('You already have a club with this name.');
    });

    it('are deleted when they have no sessions', async () => {
        await pressButtons('Delete 7-iron', 'Delete');

        expect(screen.queryByText('7-iron')).toBeNull();
    });

    it('are archived when they have sessions', async () => {
        await pressButtons('Delete Sand wedge', 'Archive');

        expect(screen.getByRole('button', { name: 'Restore Sand wedge' })).toBeVisible();
    });

    it('can be restored', async () => {
        await pressButtons('Delete Sand wedge', 'Archive', 'Restore Sand wedge');

        expect(screen.getByRole('button', { name: 'Rename Sand wedge' })).toBeVisible();
    });
});

it('lists a deleted club that has sessions as archived', async () => {
    await renderApp({ clubs: [{ ...DEFAULT_CLUB, deleted: true }], sessions: [buildSession()], initialUrl });

    expect(screen.getByRole('button', { name: 'Restore Sand wedge' })).toBeVisible();
});

it('refuses to restore a 51st club', async () => {
    const activeClubs = Array.from({ length: 50 }, (_, index) => buildClub({ name: `Club ${index}` }));
    await renderApp({ clubs: [...activeClubs, { ...DEFAULT_CLUB, archived: true }], initialUrl });

    await pressButtons('Restore Sand wedge');

    expect(screen.getByText('You can have 50 clubs. Delete one first.')).toBeOnTheScreen();
});
