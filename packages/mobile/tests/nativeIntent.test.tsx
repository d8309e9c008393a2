import type * as Linking from 'expo-linking';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import * as nativeIntent from '../app/+native-intent';

const GOOGLE_REDIRECT_URL = 'com.chipmark.app:/oauthredirect?state=state&code=authorization-code';

const ROUTES = {
    '+native-intent': nativeIntent,
    index: () => <Text>Practice</Text>,
    sessions: () => <Text>Sessions</Text>,
    'sign-in': () => <Text>Sign in</Text>,
};

const addLinkListener = jest.spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'addEventListener');

async function emitLink(url: string) {
    const [, linkListener] = addLinkListener.mock.lastCall!;
    await act(async () => linkListener({ url }));
}

it("keeps the current route when Google's redirect arrives", async () => {
    renderRouter(ROUTES, { initialUrl: '/sign-in' });

    await emitLink(GOOGLE_REDIRECT_URL);

    expect(screen.getByText('Sign in')).toBeVisible();
});

it("opens the index route when Google's redirect launches the app", () => {
    renderRouter(ROUTES, { initialUrl: GOOGLE_REDIRECT_URL });

    expect(screen.getByText('Practice')).toBeVisible();
});

it('opens the route of any other link', async () => {
    renderRouter(ROUTES);

    await emitLink('chipmark://sessions');

    expect(screen.getByText('Sessions')).toBeVisible();
});
