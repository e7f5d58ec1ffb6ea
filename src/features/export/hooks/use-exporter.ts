import { useState } from 'react';

import { useSingleFlight } from '@/components/ui/use-single-flight';
import { useDatabase } from '@/db/database-context';
import { useUser } from '@/features/auth/session-context';
import { useFormatter } from '@/i18n/formatter-context';
import type { SharedDocument } from '@/services/documents';
import { useServices } from '@/services/services-context';

import type { ExportContext } from '../export-actions';

export type CreateDocument = (context: ExportContext) => Promise<SharedDocument>;

export interface Exporter {
  /** Creates a document and opens the share sheet. `name` identifies it in `runningName`. */
  startExport: (name: string, createDocument: CreateDocument) => void;
  runningName: string | null;
  /** Set after a failure, until the next export starts. */
  failure: { error: unknown; retry: () => void } | null;
  clearFailure: () => void;
}

export function useExportContext(): ExportContext {
  const { createId, documents } = useServices();
  return {
    createId,
    documents,
    database: useDatabase(),
    formatter: useFormatter(),
    userId: useUser().id,
  };
}

/** Runs one export at a time, because Android rejects a second share sheet. */
export function useExporter(): Exporter {
  const context = useExportContext();
  const [runAction] = useSingleFlight();
  const [runningName, setRunningName] = useState<string | null>(null);
  const [failure, setFailure] = useState<Exporter['failure']>(null);

  function startExport(name: string, createDocument: CreateDocument): void {
    void runAction(async () => {
      setFailure(null);
      setRunningName(name);
      let document: SharedDocument | undefined;
      try {
        document = await createDocument(context);
        await context.documents.shareDocument(document);
      } catch (error) {
        // If only sharing failed, a retry must not save a second copy.
        const retry = (): void =>
          startExport(name, async () => document ?? createDocument(context));
        setFailure({ error, retry });
      }
      setRunningName(null);
    });
  }

  return { startExport, runningName, failure, clearFailure: () => setFailure(null) };
}
