import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createApiClient } from '../../src/services/apiClient';
import { createFakeClock } from '../fakes/createFakeClock';
import { defineContractTests } from './contractTests';

describe('the API contract on the fake API', () => {
    const { adapter } = createFakeApi({ clock: createFakeClock() });
    defineContractTests(it, createApiClient({ baseURL: '', adapter }));
});
