import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { advanceTimers, renderApp } from '../renderApp';
import { dragFromHole, performAccessibilityAction, pressButtons, pressControl, startSession, tapGreen } from '../userActions';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
    jest.clearAllMocks();
    app = await renderApp();
    await startSession('Target session');
});

it('sorts taps at 20, 80 and 150 cm and a holed shot into the four zones, at 75%', async () => {
    await tapGreen(20, 0);
    await tapGreen(80, 0);
    await tapGreen(150, 0);
    await pressButtons('Holed');

    expect(screen.getAllByLabelText(/^(Holed|Within 1 ft|Within 3 ft|Further out): 1$/)).toHaveLength(4);
    expect(screen.getByLabelText('Tap-in rate: 75%')).toBeVisible();
});

it('counts a tap on the drawn hole as within 1 ft', async () => {
    await tapGreen(0, 0);

    expect(screen.getByLabelText('Within 1 ft: 1')).toBeVisible();
});

it("names the last ball's distance and side", async () => {
    await tapGreen(-40, 60);

    expect(screen.getByText('Tap-in · 72 cm, long left')).toBeVisible();
});

it('saves the time from the first shot to the last as the duration', async () => {
    app.clock.advanceTime(30_000);
    await tapGreen(20, 0);
    app.clock.advanceTime(60_000);
    await pressButtons('Holed');
    app.clock.advanceTime(30_000);

    await pressButtons('Finish');

    expect(screen.getByLabelText('Duration: 1:00')).toBeVisible();
});

it('runs the timer from the first shot', async () => {
    app.clock.advanceTime(30_000);
    await pressButtons('Holed');

    app.clock.advanceTime(5000);
    await advanceTimers(5000);

    expect(screen.getByLabelText('Time: 0:05')).toBeVisible();
});

it('undoes the last shot', async () => {
    await tapGreen(150, 0);

    await pressButtons('Holed', 'Undo');

    expect(screen.getByLabelText('Tap-in rate: 0%')).toBeVisible();
});

it('replaces the status line with the offline banner', async () => {
    await act(async () => app.setConnected(false));

    expect(screen.getByText('Offline – will sync')).toBeVisible();
    expect(screen.queryByText('Tap where the ball stopped')).toBeNull();
});

it('records a shot from a screen-reader action', async () => {
    await performAccessibilityAction(/^Green\./, 'short-60');

    expect(screen.getByText('Tap-in · 60 cm, short')).toBeVisible();
});

it('announces a shot to a screen reader', async () => {
    await tapGreen(150, 0);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Further out.*right$/));
});

it('fades the oldest of 20 balls', async () => {
    for (let index = 0; index < 20; index += 1) await tapGreen(index, 50);

    const opacities = screen.getAllByTestId('ball-marker').map((marker) => marker.props.opacity);

    expect([opacities[0], opacities[19]]).toEqual([0.84, 1]);
});

describe('6 m view', () => {
    beforeEach(async () => {
        await pressControl('radio', '6 m');
        await tapGreen(0, -150);
    });

    it('records three times the distance for the same tap', () => {
        expect(screen.getByText('Further out · 4.5 m, short')).toBeVisible();
    });

    it('leaves an edge arrow in the 2 m view', async () => {
        await pressControl('radio', '2 m');

        expect(screen.getAllByTestId('edge-arrow')).toHaveLength(1);
    });
});

describe('drag', () => {
    it('records where the finger lifts', async () => {
        await dragFromHole(120, 0);

        expect(screen.getByText('Further out · 1.2 m, right')).toBeVisible();
    });

    it('records nothing when it ends outside the drawing', async () => {
        await dragFromHole(0, 300);

        expect(screen.getByLabelText('Chips: 0')).toBeVisible();
    });

    it('records nothing when the system cancels it', async () => {
        await dragFromHole(120, 0, State.CANCELLED);

        expect(screen.getByLabelText('Chips: 0')).toBeVisible();
    });
});

describe('feedback', () => {
    it('is a light haptic for a tap', async () => {
        await tapGreen(20, 0);

        expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
    });

    it('is a success haptic and a badge for a holed shot', async () => {
        await pressButtons('Holed');

        expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
        expect(screen.getByText('Chip-in!')).toBeOnTheScreen();
    });

    it('keeps the screen awake', () => {
        expect(useKeepAwake).toHaveBeenCalled();
    });
});
