import type { AxiosAdapter } from 'axios';
import { buildHttpError, buildNetworkError, getRoute, type Refusal } from '../../dev/fakeApi/fakeHttp';
import type { NetworkStatus } from '../../src/services/types';

interface SentRequest {
    route: string;
    body: string | undefined;
    params: unknown;
}

/** One phone's connection to the API. A `route` is a method and a path, such as `POST /sync`. */
export interface FakeNetwork extends NetworkStatus {
    adapter: AxiosAdapter;
    /** Includes the requests that failed. */
    requests: SentRequest[];
    /** Notifies the app. While the phone is disconnected, its requests fail. */
    setConnected(isConnected: boolean): void;
    refuseNextRequest(route: string, refusal: Refusal): void;
    /** The API handles the request, but the phone gets a network error. */
    loseNextResponse(route: string): void;
    /** The phone gets a network error. The returned function delivers the request to the API. */
    deferNextRequest(route: string): () => Promise<void>;
    /** The API handles the request. The returned function delivers the response to the phone. */
    deferNextResponse(route: string): () => void;
    /** Removes the faults that no request has triggered yet. */
    clearFaults(): void;
}

export function createFakeNetwork(apiAdapter: AxiosAdapter): FakeNetwork {
    const listeners = new Set<(isConnected: boolean) => void>();
    const faultsByRoute = new Map<string, AxiosAdapter>();
    const requests: SentRequest[] = [];
    let isConnected = true;

    return {
        requests,
        async adapter(config) {
            const route = getRoute(config);
            requests.push({ route, body: config.data, params: config.params });
            if (!isConnected) throw buildNetworkError(config);
            const sendRequest = faultsByRoute.get(route) ?? apiAdapter;
            faultsByRoute.delete(route);
            return sendRequest(config);
        },
        subscribe(listener) {
            listeners.add(listener);
            listener(isConnected);
            return () => listeners.delete(listener);
        },
        setConnected(nextIsConnected) {
            isConnected = nextIsConnected;
            listeners.forEach((listener) => listener(isConnected));
        },
        refuseNextRequest(route, refusal) {
            faultsByRoute.set(route, (config) => Promise.reject(buildHttpError(config, refusal)));
        },
        loseNextResponse(route) {
            faultsByRoute.set(route, async (config) => {
                await Promise.allSettled([apiAdapter(config)]);
                throw buildNetworkError(config);
            });
        },
        deferNextRequest(route) {
            let deliverRequest: (() => Promise<unknown>) | undefined;
            faultsByRoute.set(route, (config) => {
                deliverRequest = () => apiAdapter(config);
                return Promise.reject(buildNetworkError(config));
            });
            return async () => {
                await Promise.allSettled([deliverRequest?.()]);
            };
        },
        deferNextResponse(route) {
            let deliverResponse: () => void;
            const delivery = new Promise<void>((resolve) => (deliverResponse = resolve));
            faultsByRoute.set(route, (config) => apiAdapter(config).finally(() => delivery));
            return () => deliverResponse();
        },
        clearFaults: () => faultsByRoute.clear(),
    };
}
