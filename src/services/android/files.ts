import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { FileService } from '@/services/types';

import { getNativeErrorCode } from './getNativeErrorCode';

export const files: FileService = {
  async pickFile() {
    // Some providers type a .json file as application/octet-stream, so a JSON filter would hide it.
    // Without a cache copy, a video picked by mistake is rejected by its size before anything is read.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: false,
    });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { size: assets[0].size ?? file.size, readBytes: () => file.bytes() };
  },

  async saveFile(name, mimeType, text) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      // The provider renames the new file if the name is taken, so nothing is overwritten.
      directory.createFile(name, mimeType).write(text);
      return true;
    } catch (error) {
      if (getNativeErrorCode(error) === 'ERR_PICKER_CANCELLED') return false;
      throw error;
    }
  },
};
