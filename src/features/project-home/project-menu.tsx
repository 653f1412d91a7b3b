import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';

import type { Project } from '@/domain/project';
import { useAppRuntime } from '@/state/app-runtime';
import { setProductionLabel, useIsProduction } from '@/state/projects';
import { IconButton } from '@/ui/icon-button';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';
import { useCopyText } from '@/ui/use-copy-text';

export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const runtime = useAppRuntime();
  const copyText = useCopyText();
  const isProduction = useIsProduction(project.ref);
  const [isOpen, setIsOpen] = useState(false);

  const items: MenuItem[] = [
    {
      title: isProduction ? 'Remove Production label' : 'Label as Production',
      subtitle: 'Shown on this phone before every change',
      icon: Tag,
      onPress: () => void setProductionLabel(runtime, project.ref, !isProduction),
    },
    { title: 'Copy project ref', subtitle: project.ref, icon: Copy, onPress: () => void copyText(project.ref) },
    {
      title: 'Open in Supabase',
      icon: ExternalLink,
      onPress: () => void runtime.services.openUrl(`https://supabase.com/dashboard/project/${project.ref}`),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Project options" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={project.name} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
