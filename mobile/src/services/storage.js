import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A SQLite database that no backup includes. Android cannot read back a value of more than 2 MB.
export const storage = createAsyncStorage('otterlane');
