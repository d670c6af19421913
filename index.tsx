import { createDeviceServices } from '@/device/device-services';
import { registerApp } from '@/register-app';

registerApp(createDeviceServices());
