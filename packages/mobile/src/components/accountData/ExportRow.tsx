import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { exportData } from '../../state/accountData/accountDataThunks';
import { useAppDispatch } from '../../state/hooks';
import { ActionRow } from '../common/ActionRow';
import { showErrorNotice } from '../common/ErrorNotices';
import type { ListRowProps } from '../common/ListRow';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
    format: 'json' | 'csv';
}

export function ExportRow({ format, ...rowProps }: ExportRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const { csvDelimiter } = useLocale();
    const { isPending, runAction } = useAsyncAction(
        () => dispatch(exportData({ format, delimiter: csvDelimiter })),
        showErrorNotice
    );
    return <ActionRow {...rowProps} isPending={isPending} onPress={runAction} />;
}
