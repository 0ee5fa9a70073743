import { Icon, type IconName } from "../../components/controls/Icon";
import { Caption } from "../../components/controls/Text";
import { Fill, Row } from "../../components/layout/containers";

export function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="secondary" />
      <Fill>
        <Caption color="text">{text}</Caption>
      </Fill>
    </Row>
  );
}
