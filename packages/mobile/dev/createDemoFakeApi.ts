import { DEMO_LOGIN } from './demoLogin';
import { createFakeApi, type FakeApi } from './fakeApi/createFakeApi';
import { generateHistory } from './fakeApi/generateHistory';

export function createDemoFakeApi(): FakeApi {
    const fakeApi = createFakeApi({
        clock: { getCurrentTime: () => new Date() },
        onResetCode: (email, resetCode) => console.info(`Reset code for ${email}: ${resetCode}`),
    });
    fakeApi.addAccount({
        ...DEMO_LOGIN,
        weeklyGoal: 4,
        ...generateHistory({ seed: 1, sessionCount: 110, dayCount: 183, endTime: new Date() }),
    });
    console.info(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
    return fakeApi;
}
