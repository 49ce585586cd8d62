import {HeldData} from '../automation';
import {Card, Row, SectionLabel, Text} from '../common';

/** Keep this in step with docs/privacy.md and PrivacyInfo.xcprivacy. */
export function PrivacyPolicy() {
  return (
    <>
      <Text tone="ink-soft" className="px-0.5 pt-1">
        Laneway has no analytics, advertising, tracking or crash reporting.
        Unless you use automation, it talks to GitHub alone.
      </Text>

      <SectionLabel>What leaves this device</SectionLabel>
      <Card>
        <Row
          icon="send"
          label="To GitHub"
          detail="Your token, and what you read and edit. GitHub’s privacy statement covers these. Your preferences are never uploaded."
        />
        <Row
          icon="image"
          label="For avatars and images"
          detail="A request without your token, to an address that GitHub gives. An image’s own host never learns who looked."
        />
        <Row
          icon="zap"
          label="To the automation service"
          detail="Only after you tap Connect, Subscribe or Restore: your rules, a store receipt, and your token, which it checks with GitHub and never stores."
        />
      </Card>

      <SectionLabel>What stays on this device</SectionLabel>
      <Card>
        <Row
          icon="lock"
          label="Your token, and saved copies of your work"
          detail="Each account has its own, and tokens are in the keychain. Signing out deletes both, for that account alone."
        />
        <Row
          icon="bookmark"
          label="Follows, views, settings and unsent text"
          detail="Kept until you remove the app. None of it goes into cloud backups."
        />
      </Card>

      <HeldData />

      <SectionLabel>Deleting your data</SectionLabel>
      <Card>
        <Row
          icon="log-out"
          label="From this device"
          detail="Sign out, or remove the app. To end the token’s validity too, revoke it on GitHub."
        />
        <Row
          icon="trash-2"
          label="From the automation service"
          detail="Tap Disconnect in Automation. To have your user id and subscription deleted too, ask whoever runs the service."
        />
      </Card>
    </>
  );
}
