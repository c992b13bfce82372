import { t } from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '@/components/overlays/toast.store';
import { type LocalFile, localFileSchema } from '@/infrastructure/outbox/local-file';
import {
  getMemberKeyPrefix,
  readStoredValues,
  removeStoredValue,
  writeStoredValue,
} from '@/infrastructure/storage/device-storage';
import { getCurrentProfile } from '../session/session.store';
import { MAX_FILE_COUNT, type PickedFile } from './attachment-file';
import { importFile } from './local-files.service';

const NO_FILES: LocalFile[] = [];

/** The files of each composer and form, by draft key. */
export const useDraftFilesStore = create<Record<string, LocalFile[]>>(() => ({}));

function getKeyPrefix(): string {
  return getMemberKeyPrefix(getCurrentProfile().member.id, 'draft-files');
}

export async function loadDraftFiles(): Promise<void> {
  const filesByDraftKey = await readStoredValues(getKeyPrefix(), z.array(localFileSchema));
  useDraftFilesStore.setState(Object.fromEntries(filesByDraftKey), true);
}

export function useDraftFiles(draftKey: string): LocalFile[] {
  return useDraftFilesStore((drafts) => drafts[draftKey] ?? NO_FILES);
}

function getDraftFiles(draftKey: string): LocalFile[] {
  return useDraftFilesStore.getState()[draftKey] ?? NO_FILES;
}

function saveDraftFiles(draftKey: string, files: LocalFile[]): void {
  useDraftFilesStore.setState({ [draftKey]: files });
  const key = getKeyPrefix() + draftKey;
  void (files.length === 0 ? removeStoredValue(key) : writeStoredValue(key, files));
}

export function addDraftFiles(draftKey: string, files: LocalFile[]): void {
  saveDraftFiles(draftKey, [...getDraftFiles(draftKey), ...files]);
}

/** A removed file is deleted from the phone, unless an outbox entry now holds it. */
export function removeDraftFiles(draftKey: string, files: LocalFile[]): void {
  const remainingFiles = getDraftFiles(draftKey).filter((file) => !files.includes(file));
  saveDraftFiles(draftKey, remainingFiles);
}

/** Adds what fits within the limits, and tells the user about the rest. */
export async function attachPickedFiles(draftKey: string, pickedFiles: PickedFile[]): Promise<void> {
  for (const pickedFile of pickedFiles) {
    if (getDraftFiles(draftKey).length >= MAX_FILE_COUNT) {
      return showToast({ message: t('attachments.tooMany', { maxCount: MAX_FILE_COUNT }), isError: true });
    }
    const file = await importFile(pickedFile);
    if (file) addDraftFiles(draftKey, [file]);
  }
}
