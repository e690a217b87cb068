import type { ClubOpportunity } from '@lucarne/contracts';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePdfExport } from '@/components/documents/usePdfExport';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useToast } from '@/components/ui/useToast';
import { useDevice } from '@/device/DeviceContext';
import { useLanguage } from '@/i18n/useLanguage';
import { downloadApiFile } from '@/services/account/downloadApiFile';
import type { RosterEntry } from '@/services/applicants/rosterChanges';
import { createRosterDocument } from '@/services/roster/rosterDocument';
import { useAppDispatch } from '@/store/hooks';

import { SentAnnouncementList } from './SentAnnouncementList';

interface RosterMenuProps {
  opportunity: ClubOpportunity;
  entries: RosterEntry[];
}

function useCsvExport({ opportunity, entries }: RosterMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { share } = useDevice();
  const toast = useToast();
  const [isDownloading, setIsDownloading] = useState(false);

  async function exportCsv(): Promise<void> {
    // The server writes the file, from what it has received.
    if (entries.some((entry) => entry.outboxEntry))
      return toast.showInfo(t('roster.export.csvUnsent'));
    setIsDownloading(true);
    try {
      const dialogTitle = `${t('roster.title')} - ${opportunity.title}`;
      const uri = await dispatch(
        downloadApiFile(`/opportunities/${opportunity.id}/roster.csv`, `${dialogTitle}.csv`),
      );
      if (uri !== null) await share.shareFile({ uri, mimeType: 'text/csv', dialogTitle });
    } catch {
      toast.showError(t('roster.export.csvError'));
    } finally {
      setIsDownloading(false);
    }
  }

  return { exportCsv, isDownloading };
}

/** The header action for the two exports and the sent announcements. */
export function RosterMenu({ opportunity, entries }: RosterMenuProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exportPdf, isExporting } = usePdfExport();
  const { exportCsv, isDownloading } = useCsvExport({ opportunity, entries });
  const [openModal, setOpenModal] = useState<'menu' | 'announcements' | null>(null);

  const actions = [
    {
      label: t('cv.export'),
      description: t('roster.export.pdfHint'),
      icon: FileDown,
      onPress: () => exportPdf(() => createRosterDocument(opportunity, entries, language)),
    },
    {
      label: t('roster.export.csv'),
      description: t('roster.export.csvHint'),
      icon: FileSpreadsheet,
      onPress: exportCsv,
    },
    {
      label: t('roster.announcement.sent'),
      icon: Megaphone,
      onPress: () => setOpenModal('announcements'),
    },
  ];

  return (
    <>
      {isExporting || isDownloading ? (
        <Spinner className="h-11 w-11" />
      ) : (
        <IconButton
          icon={EllipsisVertical}
          label={t('common.actions.more')}
          onPress={() => setOpenModal('menu')}
        />
      )}
      <ActionMenu
        visible={openModal === 'menu'}
        title={t('roster.title')}
        actions={actions}
        onClose={() => setOpenModal(null)}
      />
      <FullScreenModal
        visible={openModal === 'announcements'}
        title={t('roster.announcement.sent')}
        onClose={() => setOpenModal(null)}
      >
        <Screen>
          <SentAnnouncementList opportunityId={opportunity.id} />
        </Screen>
      </FullScreenModal>
    </>
  );
}
