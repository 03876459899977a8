export const getWrongCode = code => (code === '000000' ? '000001' : '000000');

export const verifyCode = (app, email, code) =>
  app.sendRequest('POST', '/auth/verify', {json: {email, code}});
