/**
 * The PushGateway without a vendor: it reaches only this phone, as a local notification. The
 * registered token is the id of the user who is signed in here.
 */
export const createLocalPushGateway = (notifications) => {
  let registeredToken = null;

  return {
    register: async (token) => {
      registeredToken = token;
    },
    send: async (userId, payload) => {
      if (userId === registeredToken) await notifications.display(payload);
    },
  };
};
