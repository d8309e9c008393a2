import { test } from '@playwright/test';
import { createApiClient } from '../src/services/apiClient';
import { defineContractTests } from '../tests/contract/contractTests';
import { API_URL } from './addresses';

test.describe('the API contract on the real server', () => {
    defineContractTests(test, createApiClient({ baseURL: API_URL }));
});
