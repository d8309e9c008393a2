import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStatusNotice } from '../../hooks/useStatusNotice';
import { LABEL_SEPARATOR } from '../../i18n/joinLabels';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radii } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';
import { StatusBanner } from '../common/StatusBanner';

export interface RecorderStatus {
    title: string;
    detail?: string;
}

interface RecorderStatusLineProps extends RecorderStatus {
    accessory: ReactNode;
}

/** Its height is fixed, so that neither its text nor the offline banner moves the drawing under a finger. */
export function RecorderStatusLine({ title, detail, accessory }: RecorderStatusLineProps): ReactNode {
    const notice = useStatusNotice();
    return (
        <Row gap={8} style={styles.line}>
            {notice ? (
                <StatusBanner style={styles.banner} />
            ) : (
                <AppText variant="titleSmall" numberOfLines={2} adjustsFontSizeToFit maxFontSizeMultiplier={1} style={layout.fill}>
                    {title}
                    {detail !== undefined && (
                        <Caption variant="bodyLarge" maxFontSizeMultiplier={1}>
                            {LABEL_SEPARATOR + detail}
                        </Caption>
                    )}
                </AppText>
            )}
            {accessory}
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { height: MIN_TOUCH_SIZE },
    banner: { flex: 1, height: MIN_TOUCH_SIZE, borderRadius: radii.field },
});
