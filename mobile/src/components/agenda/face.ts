import type { LucideIcon } from 'lucide-react-native';
import type { Standing } from './marks';

/** What a block may show. Its size is in points of unenlarged text. */
export interface FaceProps {
  client: string;
  start: string;
  times: string;
  services: string;
  notes: string;
  standing: Standing;
  icons: LucideIcon[];
  color: string;
  width: number;
  height: number;
}
