import { defineTranslations } from '@field-reporting/domain/locale';

export const projects = defineTranslations({
  en: {
    title: 'Projects',
    choose: 'Choose a project',
    switch: 'Switch project',
    loading: 'Loading projects',
    accessLost: 'No longer a member',
    accessLostAdvice: 'You are no longer on this project. Your unsent reports stay here, and you can share them.',
    missingData: {
      downloading: { title: 'Downloading the project', message: 'Stay in coverage until it has finished.' },
      notDownloaded: { title: 'This project is not on the phone yet', message: 'It downloads when there is coverage.' },
      accessLost: {
        title: 'No access to this project',
        message: 'Ask your administrator, or switch project at the top.',
      },
    },
    none: { title: 'No projects yet', message: 'Ask your administrator to add you to a project.' },
    notLoaded: { title: 'Your projects could not be loaded', message: 'Find coverage and try again.' },
  },
  es: {
    title: 'Proyectos',
    choose: 'Elige un proyecto',
    switch: 'Cambiar de proyecto',
    loading: 'Cargando proyectos',
    accessLost: 'Ya no eres miembro',
    accessLostAdvice: 'Ya no estás en este proyecto. Tus informes sin enviar siguen aquí y puedes compartirlos.',
    missingData: {
      downloading: { title: 'Descargando el proyecto', message: 'Mantén la cobertura hasta que termine.' },
      notDownloaded: { title: 'El proyecto aún no está en el móvil', message: 'Se descargará cuando haya cobertura.' },
      accessLost: {
        title: 'Sin acceso a este proyecto',
        message: 'Avisa a tu administrador o cambia de proyecto arriba.',
      },
    },
    none: { title: 'Aún no tienes proyectos', message: 'Pide a tu administrador que te añada a un proyecto.' },
    notLoaded: { title: 'No se han podido cargar tus proyectos', message: 'Busca cobertura e inténtalo de nuevo.' },
  },
});
