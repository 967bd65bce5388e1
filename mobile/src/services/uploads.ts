import { LIMITS, type StoredFile, type UploadPurpose } from '@vintage-parts/contract';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { prepareCall, TIMEOUT_MS, timedOut, unreachable } from './api';
import { ApiError } from './ApiError';

/** A file on the device, from a picker or the camera. */
export interface LocalFile {
    uri: string;
    name: string;
    type: string;
    size?: number;
}

export async function pickPhotos(limit: number): Promise<LocalFile[]> {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        quality: 0.85,
        // Otherwise an iPhone hands over HEIC, which the server cannot read.
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible
    });
    return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
        uri,
        name: fileName ?? 'photo.jpg',
        type: mimeType ?? 'image/jpeg',
        // Android reports the size before it compressed the photo.
        size: Platform.OS === 'android' ? undefined : fileSize
    }));
}

export async function pickDocuments(limit: number): Promise<LocalFile[]> {
    const type = ['application/pdf', 'image/jpeg', 'image/png'];
    const { assets } = await DocumentPicker.getDocumentAsync({ type, multiple: limit > 1, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
        uri,
        name,
        type: mimeType ?? 'application/pdf',
        size
    }));
}

async function formWith({ uri, name, type }: LocalFile) {
    const form = new FormData();
    if (Platform.OS === 'web') form.append('file', await (await fetch(uri)).blob(), name);
    // A phone's XMLHttpRequest streams the file from its URI.
    else form.append('file', { uri, name, type } as unknown as Blob);
    return form;
}

/** Uses XMLHttpRequest, since fetch reports no progress. A slow upload times out only when it stops moving. */
export async function uploadFile(
    purpose: UploadPurpose,
    file: LocalFile,
    onProgress?: (fraction: number) => void
): Promise<StoredFile> {
    if ((file.size ?? 0) > LIMITS.fileBytes) {
        throw new ApiError('too_large', `This file is over ${LIMITS.fileBytes / 1024 ** 2} MB. Choose a smaller one.`);
    }
    const { method, url, headers, readReply } = prepareCall('POST /uploads', { query: { purpose } });
    const form = await formWith(file);
    const request = new XMLHttpRequest();
    let stall: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = () => {
        clearTimeout(stall);
        stall = setTimeout(() => request.abort(), TIMEOUT_MS);
    };

    await new Promise((resolve, reject) => {
        request.open(method, url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => {
            restartTimer();
            if (total) onProgress?.(loaded / total);
        };
        request.onload = resolve;
        request.onerror = () => reject(unreachable());
        request.onabort = () => reject(timedOut());
        restartTimer();
        request.send(form);
    }).finally(() => clearTimeout(stall));
    return readReply(request.status, request.getResponseHeader('content-type'), request.responseText);
}
