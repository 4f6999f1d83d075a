import { type ConfigPlugin, withPlugins } from "expo/config-plugins"

const COMPRESSED_MIME_TYPE = "application/vnd.recordare.musicxml"
const UNCOMPRESSED_MIME_TYPE = "application/vnd.recordare.musicxml+xml"

/** Messaging apps send an extension that they do not know as application/octet-stream. */
const SHARED_MIME_TYPES = [
  COMPRESSED_MIME_TYPE,
  UNCOMPRESSED_MIME_TYPE,
  "application/octet-stream",
  "application/x-zip-compressed",
  "application/xml",
  "application/zip",
  "text/xml",
]

/** Telegram opens such an attachment as text/plain. In a share, that type is a message. */
const OPENED_MIME_TYPES = [...SHARED_MIME_TYPES, "text/plain"]

const MUSICXML_TYPE_DECLARATIONS = [
  {
    UTTypeIdentifier: "com.recordare.musicxml",
    UTTypeDescription: "MusicXML",
    UTTypeConformsTo: ["public.zip-archive"],
    UTTypeTagSpecification: {
      "public.filename-extension": ["mxl"],
      "public.mime-type": [COMPRESSED_MIME_TYPE],
    },
  },
  {
    UTTypeIdentifier: "com.recordare.musicxml.uncompressed",
    UTTypeDescription: "MusicXML",
    UTTypeConformsTo: ["public.xml"],
    UTTypeTagSpecification: {
      "public.filename-extension": ["musicxml"],
      "public.mime-type": [UNCOMPRESSED_MIME_TYPE],
    },
  },
]

/** Document types list the app in the share sheet, so it needs no share extension. */
const withIosDocumentTypes: ConfigPlugin = (config) => {
  const musicXmlTypes = MUSICXML_TYPE_DECLARATIONS.map((type) => type.UTTypeIdentifier)
  const infoPlist = {
    ...config.ios?.infoPlist,
    UTImportedTypeDeclarations: MUSICXML_TYPE_DECLARATIONS,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: "MusicXML",
        CFBundleTypeRole: "Viewer",
        LSHandlerRank: "Alternate",
        LSItemContentTypes: [...musicXmlTypes, "public.xml", "public.zip-archive"],
      },
    ],
    // iOS then delivers a copy in Documents/Inbox.
    LSSupportsOpeningDocumentsInPlace: false,
  }
  return { ...config, ios: { ...config.ios, infoPlist } }
}

/** Tapping an attachment sends VIEW, which expo-sharing's plugin does not register. */
const withAndroidViewIntent: ConfigPlugin = (config) => {
  const viewFilter = {
    action: "VIEW",
    category: ["DEFAULT"],
    data: [{ scheme: "content" }, ...OPENED_MIME_TYPES.map((mimeType) => ({ mimeType }))],
  }
  const intentFilters = [...(config.android?.intentFilters ?? []), viewFilter]
  return { ...config, android: { ...config.android, intentFilters } }
}

/** Offers the app for MusicXML and zip files in other apps' share and "open with" menus. */
const withScoreFileTypes: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosDocumentTypes,
    withAndroidViewIntent,
    [
      "expo-sharing",
      {
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_MIME_TYPES,
          multipleShareMimeTypes: SHARED_MIME_TYPES,
        },
      },
    ],
  ])

export default withScoreFileTypes
