const { createMetroConfig } = require('./createMetroConfig');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// The address is inlined, so a release bundle without it could never reach a server.
if (process.env.NODE_ENV === 'production' && !/^https?:\/\/\S+$/.test(apiUrl ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${JSON.stringify(apiUrl)}. A release needs the server's address, such as https://api.example.com.`,
  );
}

module.exports = createMetroConfig(__dirname);
