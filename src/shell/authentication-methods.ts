import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { AuthenticationMethod } from '@/services';

export const AUTHENTICATION_METHODS: Record<AuthenticationMethod, { name: string; icon: LucideIcon }> = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: FingerprintPattern },
  biometrics: { name: 'biometrics', icon: FingerprintPattern },
  passcode: { name: 'your passcode', icon: LockKeyhole },
  none: { name: 'biometrics', icon: LockKeyhole },
};
