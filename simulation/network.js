import axios, { AxiosError } from 'axios';

const FAULTS = ['lostRequest', 'lostResponse', 'gatewayError'];

const sendOverHttp = axios.getAdapter('http');

const createFault = (fault, config) =>
  fault === 'gatewayError'
    ? new AxiosError('Bad gateway', 'ERR_BAD_RESPONSE', config, null, { status: 502, data: '' })
    : new AxiosError('Network Error', 'ERR_NETWORK', config);

const parseBody = (text) => (text ? JSON.parse(text) : null);

/**
 * Returns the link between one phone and the server. While `faultProbability` is above 0 it loses
 * requests and responses. `onExchange` sees every request that the server answered with 2xx,
 * before the phone does.
 */
export const createNetwork = ({ clock, random, onExchange }) => {
  const network = { faultProbability: 0, serverErrors: [] };

  const sendToServer = (config) => {
    config.headers.set('X-Simulated-Time', clock.getTrueTime());

    return sendOverHttp(config).catch((error) => {
      if (!(error.response?.status < 500)) network.serverErrors.push(error.message);
      throw error;
    });
  };

  network.adapter = async (config) => {
    const fault = random.nextBoolean(network.faultProbability) ? random.pickItem(FAULTS) : null;
    if (fault === 'lostRequest') throw createFault(fault, config);

    const response = await sendToServer(config);
    const { method, url, data } = config;
    await onExchange({ method, url, request: parseBody(data), response: parseBody(response.data) });

    if (fault !== null) throw createFault(fault, config);
    return response;
  };

  return network;
};
