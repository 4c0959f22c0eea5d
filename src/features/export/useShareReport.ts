import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { Report } from '../../domain/report';
import type { ExportFormat } from '../../domain/settings';
import type { ExportFile } from '../../services/exportService';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readReport } from '../../store/reports/loadThunks';
import { selectSummary } from '../../store/reports/reportSelectors';
import { createExportContent } from './createExportContent';
import { deleteOldExports } from './deleteOldExports';

export type ShareState =
  | { status: 'idle' | 'sharing' | 'file_failed' | 'share_failed' }
  | { status: 'preparing'; format: ExportFormat };

export function isShareInProgress({ status }: ShareState): boolean {
  return status === 'preparing' || status === 'sharing';
}

export function useShareReport(report: Report) {
  const services = useServices();
  const { exporter, system } = services;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const parentId = useAppSelector((state) => selectSummary(state, report.parentReportId)?.id);
  const [shareState, setShareState] = useState<ShareState>({ status: 'idle' });
  // The second tap of a double tap can arrive before the render that disables the button.
  const isInProgressRef = useRef(false);

  async function createFile(format: ExportFormat): Promise<ExportFile> {
    await deleteOldExports(services);
    const parent = parentId ? await dispatch(readReport(parentId)) : null;
    return exporter.createFile(createExportContent(report, format, system.platform, parent));
  }

  async function presentFile(file: ExportFile): Promise<ShareState> {
    let isFileInUse = false;
    try {
      // The user may have left the screen while the file was being prepared.
      if (navigation.isFocused()) {
        setShareState({ status: 'sharing' });
        await exporter.shareFile(file);
        isFileInUse = system.platform === 'android';
      }
      return { status: 'idle' };
    } catch {
      return { status: 'share_failed' };
    } finally {
      // A failed deletion is repeated by deleteOldExports.
      if (!isFileInUse) await exporter.deleteFile(file).catch(() => undefined);
    }
  }

  async function shareReport(format: ExportFormat): Promise<void> {
    if (isInProgressRef.current) return;
    isInProgressRef.current = true;
    setShareState({ status: 'preparing', format });
    const file = await createFile(format).catch(() => null);
    setShareState(file ? await presentFile(file) : { status: 'file_failed' });
    isInProgressRef.current = false;
  }

  return { shareState, shareReport };
}
