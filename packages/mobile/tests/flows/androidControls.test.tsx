import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { buildClub, DEFAULT_CLUB } from '../factories';
import { renderApp } from '../renderApp';
import { pressButtons } from '../userActions';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const IRON = buildClub({ name: '7-iron' });
const openDialog = jest.mocked(DateTimePickerAndroid.open);

async function confirmDialog(localTime: string) {
    const date = new Date(localTime);
    await act(async () =>
        openDialog.mock.lastCall?.[0].onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } }, date)
    );
}

async function pressBackButton() {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
    openDialog.mockClear();
    await renderApp({ clubs: [DEFAULT_CLUB, IRON] });
    await pressButtons('Target session');
});

it("selects a club from the picker's own dialog", () => {
    fireEvent(screen.getByTestId('club-picker', { includeHiddenElements: true }), 'valueChange', IRON.id);

    expect(screen.getByRole('button', { name: 'Club: 7-iron' })).toBeVisible();
});

describe('When', () => {
    beforeEach(() => pressButtons('When · Now'));

    it('opens the time dialog after the date dialog', async () => {
        await confirmDialog('2027-01-05T11:00');

        expect(openDialog.mock.calls.map(([options]) => options.mode)).toEqual(['date', 'time']);
    });

    it('clamps a future time to the current time', async () => {
        await confirmDialog('2027-01-09T11:00');
        await confirmDialog('2027-01-09T23:30');

        expect(screen.getByRole('button', { name: 'When · Today, 11:00' })).toBeVisible();
    });
});

describe('back button', () => {
    it('closes a dialog and keeps the screen', async () => {
        await pressButtons('Add club');

        await pressBackButton();

        expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    });

    it('asks before it leaves a recorder with shots', async () => {
        await pressButtons('Start', 'Holed');

        await pressBackButton();

        expect(screen.getByText('Save this session?')).toBeVisible();
    });
});
