/** The variables of a server or worker under test. `PORT` 0 selects a free port. */
export function createTestEnvironment(databaseUrl: string, mediaDirectory: string) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    SECRET_KEY: 'test-secret-key-with-at-least-32-characters',
    SUPPORT_EMAIL: 'support@lucarne.example',
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    FFPROBE_PATH: process.env.FFPROBE_PATH,
  };
}
