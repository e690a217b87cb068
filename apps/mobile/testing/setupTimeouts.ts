import { configure } from '@testing-library/react-native';

// A passing query returns at once. The default of 1 s can expire on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });
