import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconTile, ListGroup, ListRow } from '@/components';

interface FileCardProps {
  title: string;
  subtitle: string;
  onChange(): unknown;
}

export function FileCard({ title, subtitle, onChange }: FileCardProps): ReactNode {
  const { t } = useTranslation('import');
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={FileText} size={44} />}
        badge={
          <Button
            isCompact
            variant="link"
            label={t('file.change')}
            onPress={onChange}
            style={styles.change}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ change: { paddingHorizontal: 0 } });
