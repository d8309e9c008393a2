import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers } from './renderApp';
import { EMAIL, PASSWORD } from './sync/TestPhone';

/** In a drawing of this size, the 2 m view has 1 px per centimetre. */
const DRAWING_SIZE = 400 / 0.92;
const SYNC_DELAY_MS = 1000;

export async function pressControl(role: 'button' | 'tab' | 'radio' | 'link', name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTimers();
}

export async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await pressControl('button', name);
}

/** Delivers both presses before React renders, as a busy JavaScript thread does. */
export async function doublePressButton(name: string) {
    const button = screen.getByRole('button', { name });
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await advanceTimers();
}

export async function fillField(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTimers();
}

export async function submitLogin(buttonName: string, email = EMAIL, password = PASSWORD) {
    await fillField('Email', email);
    await fillField('Password', password);
    await pressButtons(buttonName);
}

export function waitForSync() {
    return advanceTimers(SYNC_DELAY_MS);
}

function layOutDrawing() {
    fireEvent(screen.getByTestId('drawing-area'), 'layout', {
        nativeEvent: { layout: { width: DRAWING_SIZE, height: DRAWING_SIZE } },
    });
}

export async function startSession(modeName: 'Target session' | 'Leap Frog') {
    await pressButtons(modeName, 'Start');
    layOutDrawing();
}

function toDrawingPoint(rightPx: number, upPx: number) {
    return { x: DRAWING_SIZE / 2 + rightPx, y: DRAWING_SIZE / 2 - upPx };
}

export async function fireGesture(testId: string, events: Parameters<typeof fireGestureHandler>[1]) {
    await advanceTimers();
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** The coordinates are relative to the hole. */
export function tapGreen(rightPx: number, upPx: number) {
    return fireGesture('green-tap', [{ state: State.END, ...toDrawingPoint(rightPx, upPx) }]);
}

export function dragFromHole(rightPx: number, upPx: number, finalState: State = State.END) {
    return fireGesture('green-drag', [
        { state: State.ACTIVE, ...toDrawingPoint(0, 0) },
        { state: finalState, ...toDrawingPoint(rightPx, upPx) },
    ]);
}

export async function performAccessibilityAction(label: string | RegExp, actionName: string) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTimers();
}
